import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { linkFormSchema, type LinkFormValues } from '@/lib/supervisions/link-form-schema';

export function useLinkForm(thesisTitle: string = ''): UseFormReturn<LinkFormValues> {
  return useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { code: '', thesisTitle, shouldCopyChapters: true },
  });
}

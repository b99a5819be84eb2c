import { TEST_LOGINS } from '@/dev/test-logins';
import type { MeetingMode } from '@/domain/meetings/meeting';

export interface SampleStudent {
  fullName: string;
  idNumber: string;
  email: string;
  thesisTitle: string;
  completedChapterCount: number;
  /** The chapter after the completed ones, and the day of its latest change. */
  currentChapter?: { stage: 'uploaded' | 'needs_revision' | 'revised'; dayOffset: number };
  /** The student has one more done meeting, unsigned, if `hasUnsignedMeeting` is true. */
  signedMeetingCount: number;
  hasUnsignedMeeting?: boolean;
  nextMeeting?: {
    dayOffset: number;
    hour: number;
    mode: MeetingMode;
    agenda: string;
    isApproved: boolean;
  };
  /** Alternating, the student's first. A final message from the student is unread. */
  messages?: string[];
}

export const PRIMARY_STUDENT: SampleStudent = {
  fullName: 'Ayu Lestari',
  idNumber: 'D121201045',
  email: TEST_LOGINS.student.email,
  thesisTitle: 'Detecting rice leaf disease from phone photos with lightweight CNNs',
  completedChapterCount: 2,
  currentChapter: { stage: 'needs_revision', dayOffset: -2 },
  signedMeetingCount: 5,
  hasUnsignedMeeting: true,
  nextMeeting: {
    dayOffset: 2,
    hour: 10,
    mode: 'in_person',
    agenda: 'Sampling and dataset split',
    isApproved: true,
  },
  messages: [
    "Good afternoon, Bu. I've read your notes on the method chapter.",
    'It is much clearer now. Only the sampling needs work.',
    'Is a 70/15/15 split acceptable?',
    'Yes, if you split by district. Bring the dataset summary to our meeting.',
  ],
};

export const OTHER_STUDENTS: SampleStudent[] = [
  {
    fullName: 'Bagas Pratama',
    idNumber: 'D121201012',
    email: 'bagas@kampus.example',
    thesisTitle: 'Queue prediction for community health centres in Makassar',
    completedChapterCount: 1,
    currentChapter: { stage: 'needs_revision', dayOffset: -17 },
    signedMeetingCount: 2,
  },
  {
    fullName: 'Made Dwipayana',
    idNumber: 'D121201078',
    email: 'made@kampus.example',
    thesisTitle: 'Balinese script recognition on palm-leaf manuscripts',
    completedChapterCount: 4,
    currentChapter: { stage: 'uploaded', dayOffset: -9 },
    signedMeetingCount: 7,
    nextMeeting: {
      dayOffset: 1,
      hour: 13,
      mode: 'virtual',
      agenda: 'Preparing the defence',
      isApproved: true,
    },
    messages: [
      'Selamat pagi, Bu. Bab penutup sudah saya unggah.',
      'Baik, saya baca minggu ini. Siapkan slide sidangnya, ya.',
      'Siap, Bu. Apakah 15 slide cukup?',
    ],
  },
  {
    fullName: 'Nur Halimah',
    idNumber: 'D121201033',
    email: 'nur@kampus.example',
    thesisTitle: 'Sentiment analysis of public transport reviews in Indonesian and Buginese',
    completedChapterCount: 0,
    currentChapter: { stage: 'revised', dayOffset: -5 },
    signedMeetingCount: 1,
    nextMeeting: {
      dayOffset: 2,
      hour: 9.5,
      mode: 'in_person',
      agenda: 'Problem statement',
      isApproved: true,
    },
    messages: ['I have narrowed the problem statement, Bu. Could you check it before we meet?'],
  },
  {
    fullName: 'Yohanes',
    idNumber: 'D121201090',
    email: 'yohanes@kampus.example',
    thesisTitle: 'A low-cost flood early warning network with LoRa sensors',
    completedChapterCount: 1,
    currentChapter: { stage: 'uploaded', dayOffset: -2 },
    signedMeetingCount: 2,
    nextMeeting: {
      dayOffset: 4,
      hour: 9,
      mode: 'virtual',
      agenda: 'First results of the range test',
      isApproved: false,
    },
  },
  {
    fullName: 'Dewi Anggraini',
    idNumber: 'D121191027',
    email: 'dewi@kampus.example',
    thesisTitle: 'Route planning for waste collection with ant colony optimisation',
    completedChapterCount: 5,
    signedMeetingCount: 8,
  },
];

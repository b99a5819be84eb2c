import { screen } from '@testing-library/react-native';

import { createLecturer, createSupervisionFixture } from '@/dev/backend/supervision-fixture';
import { runCommandAs } from '@/dev/backend/test-user';
import { selectMenuItem } from '@/tests/support/menu-actions';
import { renderApp } from '@/tests/support/render-app';
import { pressButton, pressControl } from '@/tests/support/screen-actions';
import { createArchivedFixture } from '@/tests/support/supervision-status';

function openReviewMode({ lecturer, supervisionId }) {
  return renderApp({ user: lecturer, url: `/supervisions/${supervisionId}` });
}

describe('the student', () => {
  it('can link again after archiving', async () => {
    const { student } = await createSupervisionFixture();
    await renderApp({ user: student });

    await selectMenuItem('Archive supervision');
    await pressButton('Link a new supervision');

    expect(await screen.findByText('Join your supervisor')).toBeOnTheScreen();
  });

  it('switches to a finished supervision, which is read-only', async () => {
    const lecturer = await createLecturer({ fullName: 'Budi Santoso' });
    const { student } = await createArchivedFixture({ lecturer });
    await createSupervisionFixture({ student });
    await renderApp({ user: student });

    await pressButton('Switch supervision');
    await pressControl('radio', 'Budi Santoso');

    expect(await screen.findByText(/is archived, so it is read-only/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open your active supervision' })).toBeOnTheScreen();
  });
});

describe('the lecturer', () => {
  it('completes a supervision after a confirmation', async () => {
    const { confirmationDialog } = await openReviewMode(await createSupervisionFixture());

    await selectMenuItem('Complete supervision');

    expect(await screen.findByText(/is completed, so it is read-only/)).toBeOnTheScreen();
    expect(confirmationDialog.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('reminders are cancelled') }),
    );
  });

  it('reactivates an archived supervision', async () => {
    await openReviewMode(await createArchivedFixture());

    await pressButton('Reactivate supervision');

    await screen.findByRole('button', { name: 'More actions' });
    expect(screen.queryByText(/read-only/)).not.toBeOnTheScreen();
  });

  it('sees a reactivation error when the student has linked with them again', async () => {
    const fixture = await createArchivedFixture();
    await createSupervisionFixture(fixture);
    await openReviewMode(fixture);

    await pressButton('Reactivate supervision');

    expect(await screen.findByText(/active supervision with Ayu Lestari/)).toBeOnTheScreen();
  });

  it('sees a reactivation error when the student has two other supervisors', async () => {
    const fixture = await createArchivedFixture();
    await createSupervisionFixture({ student: fixture.student });
    await createSupervisionFixture({ student: fixture.student });
    await openReviewMode(fixture);

    await pressButton('Reactivate supervision');

    expect(await screen.findByText(/already has two active supervisions/)).toBeOnTheScreen();
  });

  it('cannot reactivate after the student has deleted their account', async () => {
    const fixture = await createSupervisionFixture();
    await runCommandAs(fixture.student, 'deleteAccount', {});

    await openReviewMode(fixture);

    expect(await screen.findByText(/Ayu Lestari deleted their account/)).toBeOnTheScreen();
    expect(screen.queryByText('Reactivate supervision')).not.toBeOnTheScreen();
  });
});

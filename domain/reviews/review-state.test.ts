import fc from 'fast-check';

import { INITIAL_CHAPTER_STATE } from '@/domain/chapters/chapter-status';
import { NOTE_DEFAULTS } from '@/domain/reviews/note';
import { applyDraftDeletion, applyReview, applyUpload } from '@/domain/reviews/review-state';

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('upload') }),
  fc.record({ type: fc.constant('delete'), draftIndex: fc.nat() }),
  fc.record({
    type: fc.constant('review'),
    status: fc.constantFrom(null, 'needs_revision', 'completed'),
    deadline: fc.integer({ min: 1 }),
    hasNote: fc.boolean(),
    resolvedNoteIndexes: fc.array(fc.nat(5), { maxLength: 2 }),
  }),
);

// `state` is what the rules compute. The other fields record the actions independently of it.
const INITIAL_MODEL = {
  state: { chapter: INITIAL_CHAPTER_STATE, notes: [] },
  drafts: [],
  issuedVersions: [],
  decisions: [],
};

function uploadDraft(model) {
  const version = model.state.chapter.nextDraftVersion;
  const draft = { id: `draft-${model.issuedVersions.length}`, version };

  return {
    ...model,
    state: applyUpload(model.state, draft),
    drafts: [...model.drafts, draft],
    issuedVersions: [...model.issuedVersions, version],
  };
}

function deleteDraft(model, { draftIndex }) {
  const draft = model.drafts[draftIndex % model.drafts.length];
  if (!draft || model.state.notes.some((note) => note.draftVersion === draft.version)) {
    return model;
  }

  const drafts = model.drafts.filter(({ id }) => id !== draft.id);
  return { ...model, state: applyDraftDeletion(model.state, drafts), drafts };
}

function submitReview(model, { status, deadline, hasNote, resolvedNoteIndexes }) {
  const draft = model.drafts.at(-1);
  const note = { ...NOTE_DEFAULTS, id: `note-${model.state.notes.length}` };
  const revisionDeadline = status === 'needs_revision' ? deadline : null;
  const decision = status && { status, revisionDeadline, decidedAt: 0 };

  const state = applyReview(model.state, {
    newNotes:
      draft && hasNote ? [{ ...note, isRevisionRequest: true, draftVersion: draft.version }] : [],
    resolvedNoteIds: resolvedNoteIndexes.map((index) => `note-${index}`),
    decision,
  });

  const decisions = decision ? [...model.decisions, { ...decision, draft }] : model.decisions;
  return { ...model, state, decisions };
}

const ACTION_HANDLERS = { upload: uploadDraft, delete: deleteDraft, review: submitReview };

function assertAfterEachAction(assertInvariant) {
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 25, size: 'max' });
  const property = fc.property(actionsArbitrary, (actions) => {
    let model = INITIAL_MODEL;
    for (const action of actions) {
      model = ACTION_HANDLERS[action.type](model, action);
      assertInvariant(model, action);
    }
  });

  fc.assert(property, { seed: 20270111, numRuns: 500 });
}

it('has a deadline exactly while the status is needs_revision', () => {
  assertAfterEachAction(({ state: { chapter } }) => {
    expect(chapter.revisionDeadline !== null).toBe(chapter.status === 'needs_revision');
  });
});

it('is completed exactly while the last decision approved the newest version', () => {
  assertAfterEachAction(({ state, drafts, decisions }) => {
    const decision = decisions.at(-1);
    const isApproved = decision?.status === 'completed' && decision.draft === drafts.at(-1);

    expect(state.chapter.status === 'completed').toBe(isApproved);
  });
});

it('never reuses a version', () => {
  assertAfterEachAction(({ issuedVersions }) => {
    expect(new Set(issuedVersions).size).toBe(issuedVersions.length);
  });
});

it('keeps the last deadline unless a newer version exists', () => {
  assertAfterEachAction(({ state, drafts, decisions }) => {
    const { revisionDeadline = null, draft } = decisions.at(-1) ?? {};
    const hasNewerVersion = drafts.some(({ version }) => version > (draft?.version ?? 0));

    expect(state.chapter.revisionDeadline).toBe(hasNewerVersion ? null : revisionDeadline);
  });
});

it('awaits review of the newest draft until it has had a decision', () => {
  assertAfterEachAction(({ state, drafts, decisions }) => {
    const newestDraft = drafts.at(-1);
    const isDecided = decisions.some(({ draft }) => draft === newestDraft);

    expect(state.chapter.unreviewedDraft?.id).toBe(isDecided ? undefined : newestDraft?.id);
  });
});

it('changes only nextDraftVersion when a version is uploaded and deleted', () => {
  assertAfterEachAction((model) => {
    const { chapter, notes } = model.state;

    const { state } = deleteDraft(uploadDraft(model), { draftIndex: model.drafts.length });

    const nextDraftVersion = chapter.nextDraftVersion + 1;
    expect(state).toEqual({ chapter: { ...chapter, nextDraftVersion }, notes });
  });
});

it('has pending notes only while a draft awaits review', () => {
  assertAfterEachAction(({ state: { chapter, notes } }) => {
    const hasPendingNote = notes.some((note) => note.pendingReview);

    expect(hasPendingNote && chapter.unreviewedDraft === null).toBe(false);
  });
});

it('counts each unresolved note as open or pending', () => {
  assertAfterEachAction(({ state: { chapter, notes } }) => {
    const unresolvedNotes = notes.filter((note) => !note.resolved);

    expect(chapter.openNoteCount + chapter.pendingNoteCount).toBe(unresolvedNotes.length);
  });
});

export const staffNotes = {
  title: 'Private notes',
  privacy:
    'Only her current coach and nutritionist see notes in the app. She gets them if she exports her data, and they’re deleted with her account.',
  emptyTitle: 'No notes yet',
  emptyMessage: 'Jot down what you’d like to remember next time.',
  add: 'Add a note',
  field: 'Note',
  save: 'Save note',
  edit: 'Edit note',
  ownAuthor: 'You',
  author: { trainer: '{{name}}, coach', nutritionist: '{{name}}, nutritionist' },
  edited: 'Edited',
  delete: {
    label: 'Delete note',
    title: 'Delete this note?',
    message: 'It can’t be brought back.',
    confirm: 'Yes, delete',
  },
  draft: { tag: 'Draft, not saved', edit: 'Finish draft', discard: 'Discard draft' },
  closedTitle: 'This member is no longer assigned to you',
  closedMessage: 'Only her current coach and nutritionist can open her notes.',
};

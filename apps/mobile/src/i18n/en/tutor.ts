export const tutor = {
  title: 'Ask The Cat',
  newChat: 'New chat',
  allClasses: 'All classes',
  chooseClass: 'Ask about',
  remaining: '{{remainingCount}} of {{limit}} free messages left',
  remainingShort: '{{remainingCount}} of {{limit}} left today',
  input: 'Your question',
  placeholder: 'Ask about {{name}}',
  placeholderForAll: 'Ask about your classes',
  send: 'Send',
  thinking: 'Looking through your material…',
  notSent: 'Not answered. {{reason}}',
  makeFlashcard: 'Make a flashcard',
  offline: 'Asking needs a connection. Earlier chats are still here.',
  limit: {
    title: 'That’s all for today',
    message: 'Your free messages come back at midnight.',
    action: 'Upgrade',
  },
  noClass: {
    title: 'I’m ready when you are',
    message: 'Add a class and its notes, and I’ll answer from them.',
  },
  empty: {
    ready: {
      title: 'What are we learning?',
      message: 'I answer from your own material, and show you where I found it.',
    },
    processing: {
      title: 'Still reading',
      message: 'Your material isn’t ready yet. You can ask as soon as it is.',
    },
    missing: {
      title: 'Give me something to read',
      message: 'I only answer from your own material. Add a syllabus, notes or slides.',
    },
  },
  history: {
    title: 'Your chats',
    empty: {
      title: 'No chats yet',
      message: 'Your questions and my answers are kept here, even offline.',
      action: 'Ask a question',
    },
    delete: {
      label: 'Delete {{title}}',
      title: 'Delete this chat?',
      message: '“{{title}}” and its answers will be gone for good.',
    },
  },
};

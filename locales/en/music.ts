export const music = {
  turnOn: 'Turn music on',
  turnOff: 'Turn music off',
  offline: 'The music will start once you’re back online.',
};

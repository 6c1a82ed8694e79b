// react-native-modal uses InteractionManager, which React Native 0.86 deprecates. Every other warning is printed.
const MODAL_WARNING = 'InteractionManager has been deprecated';

const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(MODAL_WARNING)) {
    warn(message, ...details);
  }
};

export {};

// On Android a modal is a window of its own, and React Native's view watches
// only the main window's keyboard.
export { KeyboardAvoidingView as KeyboardAvoider } from 'react-native-keyboard-controller';

// A browser makes room for its own keyboard.
export { KeyboardAvoidingView as KeyboardAvoider } from 'react-native';

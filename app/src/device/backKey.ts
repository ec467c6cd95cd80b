import { BackHandler } from 'react-native';

/** Gives Android's back button to `goBack` until the returned function is called. */
export function onBackKey(goBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}

export function onBackKey(goBack: () => void): () => void {
  const listener = ({ key }: KeyboardEvent) => key === 'Escape' && goBack();
  document.addEventListener('keydown', listener, true);
  return () => document.removeEventListener('keydown', listener, true);
}

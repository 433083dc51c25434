import { selectionAsync } from 'expo-haptics';

export const tapFeedback = () => void selectionAsync().catch(() => undefined);

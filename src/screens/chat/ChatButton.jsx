import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components';

/** Opens the thread of a job or an order. */
export function ChatButton({ threadId }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="message-text-outline"
      label="Open chat"
      onPress={() => navigation.navigate('Chat', { threadId })}
    />
  );
}

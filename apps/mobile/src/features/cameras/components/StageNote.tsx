import { ActivityIndicator, View } from 'react-native';
import { Button, Icon, Text, useInkColor, type BlankProps } from '@/components/ui';

type StageNoteProps = Pick<BlankProps, 'action'> & Partial<Pick<BlankProps, 'icon'>> & { text: string };

/** A message over the black area where video plays. Without an icon it shows a spinner. */
export function StageNote({ icon, text, action }: StageNoteProps) {
  const white = useInkColor('white');
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center gap-3 px-8">
      {icon ? <Icon name={icon} size={36} ink="white" /> : <ActivityIndicator aria-hidden color={white} size="large" />}
      <Text role="status" ink="white" className="text-center">
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

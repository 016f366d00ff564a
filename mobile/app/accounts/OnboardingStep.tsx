import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { Icon } from '@/components/icons/Icon';
import { Screen } from '@/components/ui/Screen';
import type { IconName } from '@/constants/iconPaths';
import { INSET } from '@/constants/theme';

type Props = {
  banner: string;
  icon: IconName;
  title: string;
  text: string;
  footer: ReactNode;
  children?: ReactNode;
};

export function OnboardingStep({ banner, icon, title, text, footer, children }: Props) {
  return (
    <Screen footer={footer}>
      <Card fill="cell">
        <Text size="label">{banner}</Text>
      </Card>
      <Column gap={INSET} style={styles.introduction}>
        <Icon name={icon} size={64} />
        <Text role="heading" size="display">
          {title}
        </Text>
        <Text tone="secondary">{text}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', padding: INSET },
});

import { StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { Card } from '../common/Card';

type Props = { title: string; summary?: string };

/** Divides the rows of a list or a form. */
export function SectionHeading(props: Props) {
  return <Card {...props} style={styles.heading} />;
}

const styles = StyleSheet.create({
  heading: { backgroundColor: 'transparent', paddingTop: GAP, paddingBottom: 0 },
});

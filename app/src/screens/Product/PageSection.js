import {StyleSheet} from 'react-native';
import {Section} from '../../components/Section';
import {space} from '../../theme';

/** It carries its own margins, so a section with nothing to show leaves no gap. */
export const PageSection = props => (
  <Section style={styles.section} {...props} />
);

const styles = StyleSheet.create({
  section: {paddingHorizontal: space.gutter, paddingTop: space.xl + space.xs},
});

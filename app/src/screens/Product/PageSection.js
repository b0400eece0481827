import {StyleSheet} from 'react-native';
import {Section} from '../../components/Section';
import {space} from '../../theme';

export function PageSection(props) {
  return <Section style={styles.section} {...props} />;
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: space.gutter, paddingTop: space.xl},
});

import {View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {Pyramid} from './Pyramid';
import {WearSlider} from './WearSlider';

/** A scent's pyramid with its time slider. Give it the screen's full width. */
export function UnfoldingPyramid({layers, hours, ...pyramid}) {
  const presence = useSharedValue({});
  return (
    <View>
      <Pyramid layers={layers} presence={presence} {...pyramid} />
      <WearSlider layers={layers} hours={hours} presence={presence} />
    </View>
  );
}

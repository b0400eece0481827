import {act, screen} from '@testing-library/react-native';
import {renderIn} from '../testing/renderIn';
import {CachedImage} from './CachedImage';
import {Photo} from './Photo';

test('a photo that fails leaves its placeholder, and later tries again', () => {
  jest.useFakeTimers();
  renderIn('en', <Photo photoKey="abc" />);
  const image = () => screen.UNSAFE_queryByType(CachedImage);
  expect(image().props.uri).toMatch(/\/media\/abc\?size=small$/);

  act(() => image().props.onError());
  expect(image()).toBeNull();
  act(() => jest.runOnlyPendingTimers());
  expect(image()).not.toBeNull();
});

import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// A named store uses IndexedDB. The default one is localStorage, too small for a full catalogue.
export const keyValueStore = createAsyncStorage('fragrance-shop');

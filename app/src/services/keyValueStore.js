// The default store is the one that iOS keeps out of iCloud backups.
export {default as keyValueStore} from '@react-native-async-storage/async-storage';

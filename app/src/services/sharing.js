import Clipboard from '@react-native-clipboard/clipboard';
import {Share} from 'react-native';

export const copyText = async text => Clipboard.setString(text);

export const shareText = message => Share.share({message});

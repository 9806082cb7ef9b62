import {Platform} from 'react-native';
import DateDialog from './date_dialog';
import DateModal from './date_modal';

export default Platform.OS === 'ios' ? DateModal : DateDialog;

import {pickDirectory} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import bookmarkedFolder from './bookmarked_folder';
import {noneIfCancelled} from './document_picker';
import documentTree from './document_tree';

const IS_IOS = Platform.OS === 'ios';

export default {
  ...(IS_IOS ? bookmarkedFolder : documentTree),

  /** `token` reaches the folder after a relaunch. Null if the user cancels. */
  async choose() {
    const {uri, bookmark, bookmarkError} = await pickDirectory({
      requestLongTermAccess: true,
    }).catch(noneIfCancelled);
    if (bookmarkError) {
      throw new Error(bookmarkError);
    }
    if (!uri) {
      return null;
    }
    return IS_IOS
      ? {
          token: bookmark,
          name: decodeURIComponent(uri).split('/').findLast(Boolean),
        }
      : {token: uri, name: await documentTree.nameOf(uri)};
  },
};

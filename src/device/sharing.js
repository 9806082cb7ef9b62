import {viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import namedCopy from './named_copy';
import {toFileUri} from './paths';

export default {
  async share(path, mimeType) {
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async open(path, mimeType, name) {
    const uri = toFileUri(await namedCopy(path, name));
    await viewDocument({uri, mimeType, headerTitle: name});
  },
};

import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import Share from 'react-native-share';
import namedCopy from './named_copy';
import {toFileUri} from './paths';

async function share(path, mimeType) {
  await Share.open({url: toFileUri(path), type: mimeType, failOnCancel: false});
}

export default {
  share,

  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async open(path, mimeType, name) {
    const copy = await namedCopy(path, name);
    try {
      await viewDocument({uri: toFileUri(copy), mimeType, headerTitle: name});
    } catch (error) {
      if (error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      await share(copy, mimeType);
    }
  },
};

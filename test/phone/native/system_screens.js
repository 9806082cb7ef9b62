// The pickers, the share sheet and the viewer. `phone.picked` holds what the user will choose.
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {BOOKMARK, TREE} from './files';
import {constants, rejection} from './modules';

export default function systemScreens(phone, runtime) {
  const offered = new Map();

  function inCache(name, content) {
    fs.writeFileSync(`${phone.cache_dir}/${name}`, content);
    return pathToFileURL(`${phone.cache_dir}/${name}`).href;
  }

  function send(by, uri, name = basename(fileURLToPath(uri))) {
    phone.sent.push({by, name, content: fs.readFileSync(fileURLToPath(uri))});
  }

  function unlessCancelled() {
    if (phone.cancels) {
      throw rejection('OPERATION_CANCELED');
    }
  }

  function localCopy({uri, fileName}) {
    const {content} = offered.get(uri);
    return !content || (!phone.is_ios && content.length === 0)
      ? {status: 'error', copyError: 'No data was copied'}
      : {
          status: 'success',
          localUri: inCache(`${randomUUID()} ${fileName}`, content),
        };
  }

  function photo({name, content}) {
    const temporary = () =>
      `${phone.is_ios ? '' : 'rn_image_picker_lib_temp_'}${randomUUID()}.jpg`;
    if (!phone.is_ios) {
      inCache(temporary(), 'the original');
    }
    return {
      fileName: name,
      type: 'image/jpg',
      uri: content && inCache(temporary(), content),
    };
  }

  const dialog = action => ({
    dismiss: async () => false,
    open: async () => {
      const answer = phone.picked.shift();
      return answer instanceof Error
        ? Promise.reject(answer)
        : {
            action: answer ? action : 'dismissedAction',
            timestamp: answer,
            utcOffset: 0,
          };
    },
  });

  return {
    RNDocumentPicker: {
      async pick() {
        unlessCancelled();
        return phone.picked.splice(0).map(file => {
          const uri = `content://${randomUUID()}`;
          offered.set(uri, file);
          return {
            uri,
            name: file.name,
            type: file.type ?? null,
            size: file.size ?? file.content?.length ?? null,
          };
        });
      },
      keepLocalCopy: async ({files}) => files.map(localCopy),
      async pickDirectory({requestLongTermAccess}) {
        unlessCancelled();
        phone.may_use_folder = requestLongTermAccess;
        return phone.is_ios
          ? {uri: `${pathToFileURL(phone.outside)}/`, bookmark: BOOKMARK}
          : {uri: TREE};
      },
      saveDocument: async options => unlessCancelled() ?? options,
      async writeDocuments({sourceUris: [uri], fileName, copy}) {
        unlessCancelled();
        send('saving', uri, phone.is_ios ? undefined : fileName);
        if (phone.is_ios && !copy) {
          fs.rmSync(fileURLToPath(uri));
        }
        return [{uri, error: null}];
      },
    },
    ImagePicker: {
      launchCamera: (options, reply) =>
        reply(runtime.copyIn({assets: phone.picked.splice(0).map(photo)})),
      launchImageLibrary: (options, reply) =>
        reply(
          runtime.copyIn(
            phone.picked.length > 0
              ? {assets: phone.picked.splice(0).map(photo)}
              : {errorCode: 'permission'},
          ),
        ),
    },
    RNDocumentViewer: {
      async viewDocument(uri) {
        if (!uri.endsWith('.pdf')) {
          throw rejection('UNABLE_TO_OPEN_FILE_TYPE');
        }
        send('viewer', uri);
        phone.is_covered = true;
      },
    },
    RNShare: {
      ...constants({}),
      isBase64File: async url => url.startsWith('data:'),
      async open({urls = [], url = urls[0], message}) {
        if (
          url &&
          !phone.is_ios &&
          !fileURLToPath(url).startsWith(phone.cache_dir)
        ) {
          throw rejection('EUNSPECIFIED', 'Failed to find configured root');
        }
        url ? send('sharing', url) : phone.sent.push({by: 'sharing', message});
        return {success: true};
      },
    },
    ...(!phone.is_ios && {
      RNCDatePicker: dialog('dateSetAction'),
      RNCTimePicker: dialog('timeSetAction'),
      RNCMaterialDatePicker: {},
      RNCMaterialTimePicker: {},
    }),
  };
}

import {listIfPresent} from '../../src/files/paths';
import {FOLDER_UNREACHABLE, Refusal} from '../../src/rules/refusal';

/** A real folder at `path`, outside the install. Choosing always picks it. */
export default function createBackupFolder(
  files,
  path,
  isPermitted = () => true,
) {
  const inside =
    work =>
    async (token, relative, ...rest) => {
      if (!isPermitted() || !(await files.exists(token))) {
        throw new Refusal(FOLDER_UNREACHABLE);
      }
      return work(relative ? `${token}/${relative}` : token, ...rest);
    };
  return {
    async choose() {
      await files.makeDir(path);
      return {token: path, name: path.split('/').at(-1)};
    },
    list: inside(dir => listIfPresent(files, dir)),
    makeDir: inside(files.makeDir),
    upload: inside((to, from) => files.copy(from, to)),
    download: inside(files.copy),
    readText: inside(files.readText),
    sha256: inside(files.sha256),
    remove: inside(files.remove),
  };
}

import type { Pictures } from 'src/services/pictures';
import type { Phone } from '../phone/createPhone';
import { svgBytes, svgUri } from '../samples/drawing';
import { drawLandscape } from '../samples/landscapes';

const plain = (colour: string) =>
  svgBytes(9, 19, `<path d="M0 0h9v19H0z" fill="${colour}"/>`);

const gallery: Record<string, () => Uint8Array> = {
  'Moonrise photo': () => drawLandscape(2),
  'White photo': () => plain('#fff'),
  'Black photo': () => plain('#000'),
};

/** A "file" is a data URI with its name as the fragment. */
export function createPictures(phone: Phone): Pictures {
  const nameOf = (uri: string) => uri.split('#')[1];

  async function save(name: string, bytes: Uint8Array) {
    phone.setState(({ files }) => ({ files: [...new Set(files).add(name)] }));
    return `${svgUri(bytes)}#${name}`;
  }

  return {
    async pick() {
      const choice = await phone.ask('Photo picker', ...Object.keys(gallery));
      return choice && save(`own-${choice[0]}${Date.now()}`, gallery[choice]());
    },
    save,
    exists: async uri => phone.getState().files.includes(nameOf(uri)),
    remove: async uri =>
      phone.setState(({ files }) => ({
        files: files.filter(name => name !== nameOf(uri)),
      })),
  };
}

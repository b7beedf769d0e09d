import { array, object, string } from 'yup';
import { isWebAddress, onSameHost } from 'src/domain/text/webAddress';
import type { WallpaperSource } from 'src/services/sources';
import { requestImage, requestJson } from './http';

const archiveSchema = object({
  images: array(
    object({
      url: string().required(),
      title: string().nullable(),
      copyright: string().nullable(),
    }),
  )
    .min(1)
    .required(),
});

/** Splits "caption (© credit)", whose brackets are at times left out. */
function splitCopyright(copyright: string) {
  const [before, ...after] = copyright.split('©');
  const isBracketed = before.trim().endsWith('(');
  const owner = after.join('©').trim();
  return {
    caption: before.trim().replace(/\($/, '').trim(),
    credit: owner && `© ${isBracketed ? owner.replace(/\)$/, '') : owner}`,
  };
}

export function createWallpaperSource(url: string): WallpaperSource {
  return {
    // The service's day is not the phone's, so this takes its newest image.
    async today() {
      const [image] = (await requestJson({ url }, archiveSchema)).images;
      const imageUrl = onSameHost(url, image.url);
      if (!isWebAddress(imageUrl)) {
        throw new Error('The image has no web address');
      }
      const { caption, credit } = splitCopyright(image.copyright ?? '');
      return { imageUrl, caption: caption || (image.title ?? ''), credit };
    },
    // A bare reference would load axios at start-up, ahead of the first frame.
    download: imageUrl => requestImage(imageUrl),
  };
}

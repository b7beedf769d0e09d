import { array, object, string } from 'yup';
import { fromToday } from 'src/domain/sources/freshness';
import {
  DAYS_KEPT,
  type DailyImage,
  type DailyWallpaper,
} from 'src/domain/sources/wallpaper';
import { calendarDay } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import { createCachedSource, type CachedSource } from './cachedSource';
import type { NetworkStore } from './networkStore';
import { createSavedStore } from './savedStore';

const imageSchema = object({
  imageUrl: string().required(),
  caption: string().defined(),
  credit: string().defined(),
});

/** The daily images on disk, newest first. */
export function createDailyWallpaperStore(
  services: Services,
  network: NetworkStore,
) {
  const { storage, system, pictures, sources } = services;

  // The source is asked once a day whatever it answers. Its image may take several tries.
  const offer = createSavedStore<{ askedOn: string; image: DailyImage | null }>(
    storage,
    {
      key: 'wallpaperOffer',
      schema: object({
        askedOn: string().defined(),
        image: imageSchema.nullable().defined(),
      }),
      initial: { askedOn: '', image: null },
    },
  );

  async function imageFor(date: string): Promise<DailyImage | null> {
    if (offer.getState().askedOn !== date) {
      offer.setState({ askedOn: date, image: null });
      const image = await sources.wallpaper.today(date).catch(() => null);
      const connectionDropped = !image && !network.getState().online;
      offer.setState({ askedOn: connectionDropped ? '' : date, image });
    }
    return offer.getState().image;
  }

  async function load(): Promise<DailyWallpaper[]> {
    const date = calendarDay(system.wallClock());
    const image = await imageFor(date);
    if (!image) {
      throw new Error('There is no image for today');
    }
    network.requireMayRequest();
    const localPath = await pictures.save(
      date,
      await sources.wallpaper.download(image.imageUrl),
    );

    const earlier = (daily.getState().value ?? []).filter(
      each => each.date !== date,
    );
    const all = [{ ...image, date, localPath }, ...earlier];
    await Promise.allSettled(
      all.slice(DAYS_KEPT).map(each => pictures.remove(each.localPath)),
    );
    return all.slice(0, DAYS_KEPT);
  }

  const daily: CachedSource<DailyWallpaper[]> = createCachedSource(
    services,
    network,
    {
      key: 'wallpapers',
      schema: array(
        imageSchema.shape({
          date: string().required(),
          localPath: string().required(),
        }),
      ).required(),
      isFresh: fromToday,
      load,
    },
  );
  return daily;
}

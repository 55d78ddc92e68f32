import { useAction } from '@/hooks/useAction';
import { api } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that stores a new order of the member's photos. */
export function usePhotoOrder(): (photoIds: string[]) => void {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  const [reorderPhotos] = api.useReorderPhotosMutation();

  return (photoIds) =>
    run(async () => {
      const optimisticUpdate = dispatch(
        api.util.updateQueryData(
          'getMe',
          undefined,
          ({ photos }) =>
            void photos.sort((first, second) => photoIds.indexOf(first.id) - photoIds.indexOf(second.id)),
        ),
      );
      const request = reorderPhotos({ photoOrder: { photoIds } });
      if ((await request).error) optimisticUpdate.undo();
      await request.unwrap();
    });
}

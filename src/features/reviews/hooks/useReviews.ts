import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { getApiClient, type Schemas } from '@/shared/api';
import { formatDay, joinDetails } from '@/shared/format';
import { useCanTransferLargeData } from '@/shared/network/connectionStore';
import type { DisplayedPhoto } from '@/shared/photos';
import { useServices } from '@/shared/services';
import { type LocalRecord, useOutboxSummary, useRecords, useSession } from '@/shared/sync';

export function useOwnReview(placeId: string): LocalRecord<'review'> | undefined {
  return useRecords('review').data?.find(({ id }) => id === placeId);
}

/** Loads a place's ratings and gallery, and reloads them once the user's own changes are sent. */
export function useReviewSummary(placeId: string): UseQueryResult<Schemas['ReviewSummary']> {
  const api = getApiClient(useServices());
  const queryClient = useQueryClient();
  const entries = useOutboxSummary().data?.entries ?? [];
  const unsentCount = entries.filter(({ kind }) => kind === 'review' || kind === 'photo').length;
  const previousCountRef = useRef(unsentCount);
  useEffect(() => {
    if (unsentCount < previousCountRef.current)
      void queryClient.invalidateQueries({ queryKey: ['reviewSummary'] });
    previousCountRef.current = unsentCount;
  }, [queryClient, unsentCount]);
  return useQuery({
    queryKey: ['reviewSummary', placeId],
    queryFn: async () => (await api.get(`/places/${placeId}/review-summary/`)).data,
    staleTime: 0,
  });
}

/** Pages through other users' reviews, without those that the user has reported. */
export function useOtherReviews(
  placeId: string,
): UseInfiniteQueryResult<Schemas['PublicReview'][]> {
  const api = getApiClient(useServices());
  const reports = useRecords('reviewReport').data;
  return useInfiniteQuery({
    queryKey: ['reviews', placeId, useSession()?.userId],
    queryFn: async ({ pageParam: page }) =>
      (await api.get<Schemas['ReviewPage']>(`/places/${placeId}/reviews/`, { params: { page } }))
        .data,
    initialPageParam: 1,
    getNextPageParam: ({ nextPage }) => nextPage,
    select({ pages }) {
      // A review that is posted between two requests shifts another onto both pages.
      const reviewsById = new Map(
        pages.flatMap(({ results }) => results).map((review) => [review.id, review]),
      );
      reports?.forEach(({ id }) => reviewsById.delete(id));
      return [...reviewsById.values()];
    },
  });
}

export function usePublicPhotos(photos: Schemas['PublicPhoto'][]): DisplayedPhoto[] {
  const { serverUrl } = useServices();
  const canLoad = useCanTransferLargeData();
  const reportedIds = useRecords('reviewReport').data?.map(({ id }) => id);
  const shownPhotos = photos.filter(({ reviewId }) => !reportedIds?.includes(reviewId));
  return shownPhotos.map(({ id, imagePath, thumbnailPath, authorName, createdAt }) => ({
    id,
    uri: canLoad ? serverUrl + imagePath : null,
    thumbnailUri: canLoad ? serverUrl + thumbnailPath : null,
    caption: joinDetails(authorName, formatDay(createdAt)),
  }));
}

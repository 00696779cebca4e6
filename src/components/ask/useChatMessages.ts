import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { type ChatMessage, listMessages, MESSAGE_PAGE_SIZE } from '@/database/chatRepository';
import { LOCAL_QUERY_KEY } from '@/hooks/localData';
import { useServices } from '@/services/servicesContext';

function flattenPages({ pages }: InfiniteData<ChatMessage[]>): ChatMessage[] {
  return pages.flat();
}

/** Reads the chat of a city from SQLite one page at a time, newest first. */
export function useChatMessages(cityId: string): UseInfiniteQueryResult<ChatMessage[]> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [...LOCAL_QUERY_KEY, 'chatMessages', cityId],
    queryFn: ({ pageParam }) => listMessages(database, cityId, pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) =>
      page.length === MESSAGE_PAGE_SIZE ? page.at(-1)?.sequence : undefined,
    select: flattenPages,
    staleTime: 0,
  });
}

import { overridesApi } from './overrides';

type Tag = Parameters<typeof overridesApi.util.invalidateTags>[0][number];

/** Invalidates only on success. A failure changed nothing, and the cache may be all that there is to show. */
function onSuccess(...tags: Tag[]): { invalidatesTags: (result: unknown, error: unknown) => Tag[] } {
  return { invalidatesTags: (_result, error) => (error ? [] : tags) };
}

function onMemberSuccess(...tags: Tag[]): {
  invalidatesTags: (result: unknown, error: unknown, argument: { userId: string }) => Tag[];
} {
  return {
    invalidatesTags: (_result, error, { userId }) => (error ? [] : [{ type: 'Member', id: userId }, ...tags]),
  };
}

/** The whole API, with what each operation makes stale. */
export const api = overridesApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['Me'] },
    getCounts: { providesTags: ['Counts'] },
    getVerification: { providesTags: ['Verification'] },
    previewProfile: { providesTags: ['Preview'] },
    searchCities: { keepUnusedDataFor: 60 },
    getReceivedLike: { providesTags: ['Likes'] },
    getConversation: {
      providesTags: (conversation, _error, { conversationId }) => [
        { type: 'Conversation', id: conversationId },
        conversation?.member && { type: 'Member', id: conversation.member.userId },
      ],
    },
    getVerificationCase: { keepUnusedDataFor: 0 },
    getReportCase: { providesTags: ['ReportCase'], keepUnusedDataFor: 0 },

    submitReceipt: onSuccess('Likes'),
    saveProfile: onSuccess('Discover', 'Preview'),
    updateLocation: onSuccess('Discover'),
    clearLocation: onSuccess('Discover'),
    updatePrivacy: onSuccess('Likes', 'Counts', 'Preview'),
    updatePhoto: onSuccess('Preview'),
    deletePhoto: onSuccess('Preview', 'Verification'),
    reorderPhotos: onSuccess('Preview'),
    addDenylistEntries: onSuccess('Denylist'),
    removeDenylistEntry: onSuccess('Denylist'),

    likeMember: onMemberSuccess('Likes', 'Counts'),
    passMember: onMemberSuccess('Likes', 'Counts'),
    undoPass: onSuccess('Likes', 'Counts'),
    resetPasses: onSuccess('Discover', 'Likes', 'Counts'),
    answerReceivedLike: onSuccess('Discover', 'Counts'),
    blockMember: onSuccess('Blocks', 'Discover', 'Likes', 'Counts', 'ConversationList', 'MessageRequests'),
    unblockMember: onSuccess('Blocks', 'Discover'),
    requestPhotoAccess: onMemberSuccess(),
    setPhotoAccess: onMemberSuccess('PhotoAccess', 'Counts'),

    sendFirstMessage: onMemberSuccess('ConversationList', 'MessageRequests'),
    acceptMessageRequest: onSuccess('MessageRequests', 'ConversationList', 'Counts'),
    declineMessageRequest: onSuccess('MessageRequests', 'Counts'),
    waiveFirstMove: onSuccess('Conversation'),
    unmatch: onSuccess('Conversation', 'ConversationList'),

    // A failed decision usually means that a colleague decided first, so the queue is stale either way.
    decideVerification: { invalidatesTags: ['StaffQueue'] },
    decideReport: { invalidatesTags: ['StaffQueue', 'Suspensions'] },
    removeReportPhoto: onSuccess('ReportCase'),
    liftSuspension: onSuccess('Suspensions', 'ReportCase'),
  },
});

import {
  filterQueue,
  getAutomaticFollowingIds,
  getFollowingIds,
  getPrecedingIds,
  insertAfterCurrent,
  moveQueueTrack,
  setQueueShuffle,
} from './queue';

const queue = {
  trackIds: ['a', 'b', 'c', 'd'],
  currentId: 'b',
  unshuffledIds: null,
  repeatMode: 'off',
};

describe('getFollowingIds', () => {
  it('stops at the end without repeat', () => {
    expect(getFollowingIds(queue)).toEqual(['c', 'd']);
  });

  it('wraps around once with repeat', () => {
    expect(getFollowingIds({ ...queue, repeatMode: 'all' })).toEqual(['c', 'd', 'a', 'b']);
  });
});

describe('getPrecedingIds', () => {
  it('lists the nearest earlier track first', () => {
    expect(getPrecedingIds({ ...queue, currentId: 'c' })).toEqual(['b', 'a']);
  });
});

describe('getAutomaticFollowingIds', () => {
  it('lists only the current track with repeat one', () => {
    expect(getAutomaticFollowingIds({ ...queue, repeatMode: 'one' })).toEqual(['b']);
  });
});

describe('setQueueShuffle', () => {
  it('puts the current track first and keeps every track', () => {
    const [firstId, ...otherIds] = setQueueShuffle(queue, true).trackIds;
    expect([firstId, otherIds.sort()]).toEqual(['b', ['a', 'c', 'd']]);
  });

  it('restores the original order', () => {
    expect(setQueueShuffle(setQueueShuffle(queue, true), false)).toEqual(queue);
  });
});

describe('insertAfterCurrent', () => {
  it('adds a new track', () => {
    expect(insertAfterCurrent(queue, 'x').trackIds).toEqual(['a', 'b', 'x', 'c', 'd']);
  });

  it('moves a track that is already queued', () => {
    expect(insertAfterCurrent(queue, 'a').trackIds).toEqual(['b', 'a', 'c', 'd']);
  });
});

describe('filterQueue', () => {
  it('removes a track from the unshuffled order too', () => {
    const filteredQueue = filterQueue(setQueueShuffle(queue, true), (id) => id !== 'c');
    expect(filteredQueue.unshuffledIds).toEqual(['a', 'b', 'd']);
  });
});

describe('moveQueueTrack', () => {
  it('moves a track to the target index', () => {
    expect(moveQueueTrack(queue, 'a', 2).trackIds).toEqual(['b', 'c', 'a', 'd']);
  });
});

package batching

import (
	"context"
	"errors"
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type handler = func(context.Context, []int) (map[int]int, error)

// callWhileSlotsAreTaken makes the callers of the keys from 0 to count-1 wait together, and returns their results.
func callWhileSlotsAreTaken(t *testing.T, count int, handleAll handler) (values []int, errs []error) {
	t.Helper()
	values, errs = make([]int, count), make([]error, count)
	synctest.Test(t, func(*testing.T) {
		var batcher Batcher[int, int]
		var callers sync.WaitGroup
		release := make(chan struct{})
		for range maxConcurrentBatchCount {
			callers.Go(func() {
				_, _ = batcher.Call(0, func(context.Context, []int) (map[int]int, error) {
					<-release
					return map[int]int{0: -1}, nil
				})
			})
			synctest.Wait()
		}
		for key := range count {
			callers.Go(func() {
				defer func() { _ = recover() }()
				values[key], errs[key] = batcher.Call(key, handleAll)
			})
			synctest.Wait()
		}
		close(release)
		callers.Wait()
	})
	return values, errs
}

func mapKeys(getValue func(key int, keys []int) int) handler {
	return func(_ context.Context, keys []int) (map[int]int, error) {
		values := map[int]int{}
		for _, key := range keys {
			values[key] = getValue(key, keys)
		}
		return values, nil
	}
}

var (
	addTen       = mapKeys(func(key int, _ []int) int { return key + 10 })
	getBatchSize = mapKeys(func(_ int, keys []int) int { return len(keys) })
)

func TestEachCallerGetsTheValueOfItsOwnKey(t *testing.T) {
	actual, _ := callWhileSlotsAreTaken(t, 3, addTen)

	assert.Equal(t, []int{10, 11, 12}, actual)
}

func TestCallerDoesNotShareAReadOfItsKeyThatHadAlreadyStarted(t *testing.T) {
	actual, _ := callWhileSlotsAreTaken(t, 1, addTen)

	assert.Equal(t, []int{10}, actual)
}

func TestWaitingCallersShareOneBatch(t *testing.T) {
	actual, _ := callWhileSlotsAreTaken(t, 3, getBatchSize)

	assert.Equal(t, []int{3, 3, 3}, actual)
}

func TestFullBatchTakesNoFurtherKey(t *testing.T) {
	actual, _ := callWhileSlotsAreTaken(t, maxBatchSize+1, getBatchSize)

	assert.Equal(t, []int{maxBatchSize, 1}, actual[maxBatchSize-1:])
}

func TestFailureReachesTheOtherCallersOfTheBatch(t *testing.T) {
	expected := errors.New("query failed")

	_, actual := callWhileSlotsAreTaken(t, 2, func(context.Context, []int) (map[int]int, error) { return nil, expected })

	require.ErrorIs(t, actual[1], expected)
}

func TestPanicFailsTheOtherCallersOfTheBatch(t *testing.T) {
	_, actual := callWhileSlotsAreTaken(t, 2, func(context.Context, []int) (map[int]int, error) { panic("fault") })

	require.ErrorIs(t, actual[1], errBatchPanicked)
}

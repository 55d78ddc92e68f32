package testutil

import (
	"sync"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls isDone, and fails the test after a generous timeout.
func WaitUntil(t require.TestingT, description string, isDone func() bool) {
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}

// RunConcurrently calls run with each index below count at the same time, and returns the results in order.
func RunConcurrently[Result any](count int, run func(index int) Result) []Result {
	results := make([]Result, count)
	var calls sync.WaitGroup
	for index := range count {
		calls.Go(func() { results[index] = run(index) })
	}
	calls.Wait()
	return results
}

// CountConcurrentResults is RunConcurrently that returns how often each result occurred.
func CountConcurrentResults[Result comparable](count int, run func(index int) Result) map[Result]int {
	counts := map[Result]int{}
	for _, result := range RunConcurrently(count, run) {
		counts[result]++
	}
	return counts
}

package parallel_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kurinji/server/internal/parallel"
)

func TestTasksRunAtTheSameTime(t *testing.T) {
	channel, actual := make(chan int), 0

	err := parallel.Run(
		func() error { actual = <-channel; return nil },
		func() error { channel <- 7; return nil })

	require.NoError(t, err)
	assert.Equal(t, 7, actual)
}

func TestFailureOfOneTaskIsReturned(t *testing.T) {
	err := parallel.Run(func() error { return nil }, func() error { return io.EOF })

	assert.ErrorIs(t, err, io.EOF)
}

func TestPanicBecomesAnErrorWithoutItsValue(t *testing.T) {
	err := parallel.Run(func() error { panic("yalini@example.com") })

	require.ErrorContains(t, err, "panic")
	assert.NotContains(t, err.Error(), "yalini")
}

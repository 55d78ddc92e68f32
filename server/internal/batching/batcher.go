// Package batching merges concurrent calls to PostgreSQL or Redis into one round trip.
package batching

import (
	"context"
	"errors"
	"sync"
	"time"
)

const (
	maxBatchSize            = 200
	maxConcurrentBatchCount = 2
	// batchTimeout is short, so that every request fails quickly while a service does not answer.
	batchTimeout = 3 * time.Second
)

var errBatchPanicked = errors.New("handleAll panicked")

// Batcher handles the keys of concurrent callers together, which spreads the fixed cost of a query.
// A lone caller does not wait. It caches nothing: each value is read after its caller asked for it.
// The zero value is ready to use.
type Batcher[Key comparable, Value any] struct {
	mutex   sync.Mutex
	pending *batch[Key, Value]
	slots   chan struct{}
}

type batch[Key comparable, Value any] struct {
	keys   []Key
	values map[Key]Value
	err    error
	done   chan struct{}
}

// Call returns the value that handleAll gives for key, or the zero value. Every caller must pass the same handleAll.
// It takes no context, because one caller's cancellation must not fail the others.
func (b *Batcher[Key, Value]) Call(key Key, handleAll func(context.Context, []Key) (map[Key]Value, error)) (Value, error) {
	current, isFirst := b.joinBatch(key)
	if isFirst {
		b.runBatch(current, handleAll)
	}
	<-current.done
	return current.values[key], current.err
}

func (b *Batcher[Key, Value]) joinBatch(key Key) (current *batch[Key, Value], isFirst bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.slots == nil {
		b.slots = make(chan struct{}, maxConcurrentBatchCount)
	}
	if b.pending == nil || len(b.pending.keys) == maxBatchSize {
		b.pending = &batch[Key, Value]{err: errBatchPanicked, done: make(chan struct{})}
	}
	b.pending.keys = append(b.pending.keys, key)
	return b.pending, len(b.pending.keys) == 1
}

// runBatch lets other callers join current for as long as it waits for a slot.
func (b *Batcher[Key, Value]) runBatch(current *batch[Key, Value], handleAll func(context.Context, []Key) (map[Key]Value, error)) {
	defer close(current.done)
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	b.slots <- struct{}{}
	defer func() { <-b.slots }()

	b.mutex.Lock()
	if b.pending == current {
		b.pending = nil
	}
	b.mutex.Unlock()
	current.values, current.err = handleAll(ctx, current.keys)
}

// Package parallel runs the independent queries of one request at the same time.
package parallel

import (
	"fmt"
	"runtime/debug"

	"golang.org/x/sync/errgroup"
)

// Run waits for every task and returns the first error. The tasks must not share a transaction.
// A panic becomes an error, because the request's own recovery does not cover another goroutine.
func Run(tasks ...func() error) error {
	var group errgroup.Group
	for _, task := range tasks {
		group.Go(func() (err error) {
			defer func() {
				if recover() != nil {
					err = fmt.Errorf("panic: %s", debug.Stack())
				}
			}()
			return task()
		})
	}
	return group.Wait()
}

package testutil

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer holds everything that a server has logged.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

// newLogBuffer returns a buffer whose errors are printed if the test fails.
func newLogBuffer(t *testing.T) *LogBuffer {
	t.Helper()
	buffer := &LogBuffer{}
	t.Cleanup(func() {
		for line := range strings.Lines(buffer.String()) {
			if t.Failed() && strings.Contains(line, "level=ERROR") {
				t.Log(line)
			}
		}
	})
	return buffer
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

package worker

import (
	"fmt"
	"log/slog"
	"os"
)

// queueLogger implements asynq.Logger on slog.
type queueLogger struct{}

func (queueLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }

func (queueLogger) Info(arguments ...any) { slog.Info(fmt.Sprint(arguments...)) }

func (queueLogger) Warn(arguments ...any) { slog.Warn(fmt.Sprint(arguments...)) }

func (queueLogger) Error(arguments ...any) {
	slog.Error("task queue failed", "error", fmt.Sprint(arguments...))
}

func (l queueLogger) Fatal(arguments ...any) {
	l.Error(arguments...)
	os.Exit(1)
}

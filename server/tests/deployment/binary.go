package deployment

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/samber/lo"
)

// CommandPackage is the import path of the production binary.
const CommandPackage = "ulofix/server/cmd/ulofix"

var binaryPath, sourceDirectory string

// RunTests builds the production binary, runs the tests and returns their exit code. Call it from TestMain.
func RunTests(m *testing.M) int {
	directory, err := os.MkdirTemp("", "ulofix-binary-")
	if err == nil {
		defer os.RemoveAll(directory)
		binaryPath = filepath.Join(directory, "ulofix")
		err = buildBinary()
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	return m.Run()
}

func buildBinary() error {
	if output, err := exec.Command("go", "build", "-o", binaryPath, CommandPackage).CombinedOutput(); err != nil {
		return fmt.Errorf("build %s: %w: %s", CommandPackage, err, output)
	}
	output, err := exec.Command("go", "list", "-f", "{{.Dir}}", CommandPackage).Output()
	sourceDirectory = strings.TrimSpace(string(output))
	return err
}

// RunCommand runs the binary to its end with input on standard input, and returns all that it printed.
func (d *Deployment) RunCommand(input string, arguments ...string) (string, error) {
	command := d.buildCommand(arguments...)
	command.Stdin = strings.NewReader(input)
	output, err := command.CombinedOutput()
	return string(output), err
}

func (d *Deployment) buildCommand(arguments ...string) *exec.Cmd {
	// No test can import a main package, so this read is what tells go test's cache of a change to it.
	_, _ = os.ReadDir(sourceDirectory)

	command := exec.Command(binaryPath, arguments...)
	// The binary must need no file of the checkout.
	command.Dir = filepath.Dir(binaryPath)
	// Only PostgreSQL's variables, such as PGPASSWORD, are inherited.
	command.Env = lo.Filter(os.Environ(), func(variable string, _ int) bool { return strings.HasPrefix(variable, "PG") })
	for name, value := range d.Environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/samber/lo"
	"github.com/spf13/cobra"
	"golang.org/x/term"

	"ulofix/server/internal/admin"
)

// adminBcryptCost equals the default of BCRYPT_COST, which sign-in simulates for an unknown email.
const adminBcryptCost = 11

func newAdminCommand(name, description string, run func(ctx context.Context, admins *admin.Service, email string) error) *cobra.Command {
	var email string
	command := newCommand(name, description, func(ctx context.Context) error {
		db, err := openDatabase()
		if err != nil {
			return err
		}
		defer db.Close()
		return run(ctx, &admin.Service{DB: db, BcryptCost: adminBcryptCost}, email)
	})
	command.Flags().StringVar(&email, "email", "", "the admin's email address")
	lo.Must0(command.MarkFlagRequired("email"))
	return command
}

func newCreateAdminCommand() *cobra.Command {
	var name string
	command := newAdminCommand("create-admin", "Add an admin, with a password read from standard input",
		func(ctx context.Context, admins *admin.Service, email string) error {
			return createAdmin(ctx, admins, email, strings.TrimSpace(name))
		})
	command.Flags().StringVar(&name, "name", "", "the name that the audit log shows")
	return command
}

func createAdmin(ctx context.Context, admins *admin.Service, email, name string) error {
	if name == "" {
		return errors.New("flag --name is required")
	}
	password, err := readPassword()
	if err != nil {
		return err
	}
	account, err := admins.CreateAdmin(ctx, email, name, password)
	if err != nil {
		return err
	}
	fmt.Printf("Created admin %s.\n", account.Email)
	return nil
}

func setAdminPassword(ctx context.Context, admins *admin.Service, email string) error {
	password, err := readPassword()
	if err != nil {
		return err
	}
	return admins.SetPassword(ctx, email, password)
}

func disableAdmin(ctx context.Context, admins *admin.Service, email string) error {
	return admins.DisableAdmin(ctx, email)
}

// readPassword prompts twice on a terminal, and otherwise reads one line.
// A flag would expose the password in the process list and the shell's history.
func readPassword() (string, error) {
	if !term.IsTerminal(int(os.Stdin.Fd())) {
		scanner := bufio.NewScanner(os.Stdin)
		scanner.Scan()
		return scanner.Text(), scanner.Err()
	}
	password, err := promptForPassword("Password: ")
	if err != nil {
		return "", err
	}
	repeated, err := promptForPassword("Repeat the password: ")
	if err == nil && repeated != password {
		return "", errors.New("the two passwords differ")
	}
	return password, err
}

func promptForPassword(prompt string) (string, error) {
	fmt.Fprint(os.Stderr, prompt)
	password, err := term.ReadPassword(int(os.Stdin.Fd()))
	fmt.Fprintln(os.Stderr)
	return string(password), err
}

package auth

import (
	"fmt"

	"ulofix/server/internal/mail"
)

const ignoreNotice = "\n\nIf you did not ask for this, you can ignore this email."

// An address gets one email whether or not it has an account, so only its owner can tell which.
func buildSignupEmail(email, code string, hasAccount bool) mail.Message {
	if !hasAccount {
		return buildCodeEmail(email, code, "sign-up")
	}
	return mail.Message{
		Recipient: email,
		Subject:   "You already have a Ulofix account",
		Body:      `This address already has a Ulofix account, so it needs no code. Sign in, or choose "Forgot password" in the app.` + ignoreNotice,
	}
}

func buildPasswordResetEmail(email, code string, hasAccount bool) mail.Message {
	if hasAccount {
		return buildCodeEmail(email, code, "password reset")
	}
	return mail.Message{
		Recipient: email,
		Subject:   "No Ulofix account uses this address",
		Body:      "Someone asked to reset a Ulofix password for this address, but it has no account. Try another address, or sign up in the app." + ignoreNotice,
	}
}

func buildCodeEmail(email, code, purpose string) mail.Message {
	return mail.Message{
		Recipient: email,
		Subject:   fmt.Sprintf("%s is your Ulofix %s code", code, purpose),
		Body: fmt.Sprintf("Your Ulofix %s code is %s. It expires in %.0f minutes. Never share it with anyone.",
			purpose, code, codeLifetime.Minutes()) + ignoreNotice,
	}
}

func buildPasswordChangedEmail(email string) mail.Message {
	return mail.Message{
		Recipient: email,
		Subject:   "Your Ulofix password was changed",
		Body: "Your Ulofix password was changed, and your other devices were signed out.\n\n" +
			`If this was not you, choose "Forgot password" in the app now. That pauses withdrawals for 24 hours.`,
	}
}

/** `variant` is primary, secondary or danger. A pending button keeps the focus, and ignores clicks. */
export function Button({
  label,
  icon: Icon,
  variant = 'secondary',
  type = 'button',
  isPending = false,
  onClick,
  ...props
}) {
  return (
    <button
      {...props}
      type={type}
      className={`button button-${variant}`}
      aria-disabled={isPending || undefined}
      onClick={event => (isPending ? event.preventDefault() : onClick?.())}
    >
      {Icon && <Icon />}
      {label}
    </button>
  );
}

export function Wordmark() {
  return (
    <p className="wordmark">
      Ulo<span>fix</span> <small>Back office</small>
    </p>
  );
}

/** Lists each label of `values` that has a value. */
export function DetailList({ values }) {
  return (
    <dl className="detail-list">
      {Object.entries(values)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export function StatusPill({ label, tone }) {
  return <span className={`pill tone-${tone}`}>{label}</span>;
}

/** Each photo opens at full size in a new tab. */
export function PhotoList({ label, photos, isLarge = false }) {
  return (
    photos.length > 0 && (
      <div className={isLarge ? 'photo-list photo-list-large' : 'photo-list'}>
        {photos.map((photo, index) => (
          <a key={photo.id} href={photo.url} target="_blank" rel="noreferrer">
            <img src={isLarge ? photo.url : photo.thumbnail_url} alt={`${label} ${index + 1}`} />
          </a>
        ))}
      </div>
    )
  );
}

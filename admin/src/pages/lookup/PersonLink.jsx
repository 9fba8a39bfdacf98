import { Link } from 'react-router';

export function PersonLink({ person }) {
  return <Link to={`/lookup?search=${person.id}`}>{person.name}</Link>;
}

import { useSearchParams } from 'react-router';

/** Keeps a filter in the address, so that it survives a reload and Back, and can be shared. */
export function useUrlParameter(name, defaultValue) {
  const [parameters, setParameters] = useSearchParams();

  function setValue(value) {
    const nextParameters = new URLSearchParams(parameters);
    if (value) {
      nextParameters.set(name, value);
    } else {
      nextParameters.delete(name);
    }
    setParameters(nextParameters, { replace: true });
  }

  return [parameters.get(name) || defaultValue, setValue];
}

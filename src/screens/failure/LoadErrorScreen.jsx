import { useDispatch, useSelector } from 'react-redux';
import { selectLoadError } from '../../store/selectors.js';
import { resumeApp } from '../../store/thunks/startupThunks.js';
import FailureScreen from './FailureScreen.jsx';

export default function LoadErrorScreen() {
  const dispatch = useDispatch();
  const loadError = useSelector(selectLoadError);
  return (
    loadError && (
      <FailureScreen reason={loadError} onRetry={() => dispatch(resumeApp())} />
    )
  );
}

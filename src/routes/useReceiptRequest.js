import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectReceiptMorningId } from '../store/selectors.js';
import { receiptShown } from '../store/slices/sessionSlice.js';
import { refreshSubscription } from '../store/thunks/subscriptionThunks.js';

/** Opens the receipt of a morning that has just ended, wherever it ended. */
export function useReceiptRequest() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const morningId = useSelector(selectReceiptMorningId);
  useEffect(() => {
    if (morningId) {
      navigation.navigate('Receipt', { morningId, isNew: true });
      dispatch(receiptShown());
      // A lapse is not applied during a morning, so it may be due now.
      dispatch(refreshSubscription());
    }
  }, [morningId, navigation, dispatch]);
}

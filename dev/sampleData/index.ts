import './library';
import './khatma';
import './recitation';
import './words';
import './prayer';
import './adhkar';

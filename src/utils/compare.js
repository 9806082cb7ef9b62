export {compareStructural as isSame} from 'mobx';

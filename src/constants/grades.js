export const GRADES = ['diesel', 'blend', 'unleaded'];

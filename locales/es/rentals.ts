import type en from '@/locales/en/rentals';

export default {
  rentals: {
    title: 'Rentas',
    rental: 'Renta',
    formHint: 'Solo para una herramienta rentada',
    rented: 'Rentada',
    rentedCount_one: '{{count}} rentada',
    rentedCount_other: '{{count}} rentadas',
    notRented: 'Ya no es rentada',
    rentedFrom: 'Rentada de {{vendor}}',
    until: 'En renta hasta el {{date}}',
    perDay: '{{amount}} por día',
    endsToday: 'Renta termina hoy',
    endsIn_one: 'Renta termina mañana',
    endsIn_other: 'Renta termina en {{count}} días',
    overdue_one: 'Renta vencida hace {{count}} día',
    overdue_other: 'Renta vencida hace {{count}} días',
    ending: 'Rentas por terminar',
    location: 'Dónde',
    extend: 'Extender renta',
    extendHint: 'Esto cambia tus recordatorios. Acuerda la fecha también con {{vendor}}.',
    returnMessage:
      '{{vendor}} ya tiene la herramienta. Deja de estar asignada a una persona, un lugar o un kit, y no cuenta como pérdida. Puedes deshacerlo.',
    confirmReturn: 'Terminar renta',
    returnedTo: 'Devuelta a {{vendor}}',
    returnedHint: 'Si la rentan de nuevo, la bodega puede reactivarla.',
    retireWarning:
      'Es una renta. Si {{vendor}} ya la tiene, usa “Devuelta al proveedor” para que no cuente como pérdida.',
    empty: 'Nada en renta',
    emptyHint: 'Llena “Renta” al registrar o editar una herramienta.',
    results: { dateChanged: 'Fin de la renta cambiado', returned: 'Renta terminada' },
  },
  toolStatuses: { returned_to_vendor: 'Fin de renta' },
  fieldNames: { rentalVendor: 'Rentada de', offRentDate: 'Fin de la renta' },
  toolEvents: {
    off_rent_change: 'Fin de la renta definido',
    vendor_return: 'Devuelta al proveedor',
    vendor_return_undo: 'Devolución al proveedor deshecha',
  },
  digestSections: {
    rentalsOverdue_one: '{{count}} renta está vencida',
    rentalsOverdue_other: '{{count}} rentas están vencidas',
    rentalsEndingToday_one: '{{count}} renta termina hoy',
    rentalsEndingToday_other: '{{count}} rentas terminan hoy',
    rentalsEndingSoon_one: '{{count}} renta termina en 3 días o menos',
    rentalsEndingSoon_other: '{{count}} rentas terminan en 3 días o menos',
  },
  operations: {
    changeOffRentDate: 'Cambiar fin de la renta',
    returnToVendor: 'Devuelta al proveedor',
    undoVendorReturn: 'Deshacer devolución',
  },
  errors: {
    tool_rented: '{{toolName}} es rentada, así que no puede estar en un lote.',
    tool_not_rented: 'Esta herramienta ya no está en renta.',
    tool_not_returned: 'Esta herramienta ya está de nuevo en renta.',
  },
  validation: {
    rentalTerms:
      'Una renta necesita proveedor y fecha de fin. Si la herramienta es propia, borra los tres campos.',
  },
  notificationKinds: { rental_returned: '{{actorName}} devolvió {{toolName}} al proveedor' },
} satisfies typeof en;

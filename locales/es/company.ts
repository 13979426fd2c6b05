import type en from '@/locales/en/company';

export default {
  company: { firstWarehouseName: 'Bodega principal' },
  validation: { joinCode: 'El código de empresa tiene 8 letras y números' },
  errors: {
    join_code_taken: 'Ese código de empresa ya está en uso. Intenta de nuevo.',
    place_name_taken: 'Ya hay ahí un lugar llamado {{name}}.',
    place_cycle: 'Un lugar no puede estar dentro de sí mismo ni de una de sus áreas.',
    place_too_deep: 'Los lugares pueden tener como máximo {{maximum}} niveles.',
    place_in_use:
      '{{name}} tiene herramientas, así que no puede pasar a ser ni dejar de ser un taller. Primero ingrésalas en la bodega.',
    last_warehouse: 'La empresa necesita al menos una bodega para las devoluciones.',
    responsible_user_unavailable:
      'La persona responsable debe estar activa y ser de cuadrilla, capataz o de bodega.',
  },
  operations: {
    updateCompany: 'Cambiar los ajustes de la empresa',
    replaceJoinCode: 'Cambiar el código de empresa',
    createPlace: 'Agregar un lugar',
    updatePlace: 'Editar un lugar',
  },
} satisfies typeof en;
